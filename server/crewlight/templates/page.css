@font-face { font-family: Archivo; font-weight: 800; font-display: swap; src: url("/static/fonts/Archivo_800ExtraBold.ttf"); }
@font-face { font-family: Inter; font-weight: 400; font-display: swap; src: url("/static/fonts/Inter_400Regular.ttf"); }
@font-face { font-family: Inter; font-weight: 600; font-display: swap; src: url("/static/fonts/Inter_600SemiBold.ttf"); }

* { box-sizing: border-box; margin: 0; }
html { display: grid; min-height: 100%; background: #0B0E17; }
body { display: flex; flex-direction: column; width: 100%; max-width: 480px; margin-inline: auto; color: #F2F1EC; font: 16px/1.45 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
header, h1, .highlight { font-family: Archivo, system-ui, sans-serif; font-weight: 800; }
header { display: flex; flex: 1 0 170px; gap: 8px; padding: 18px 16px; font-size: 17px; line-height: 26px; background: linear-gradient(#0B0E1700 60%, #0B0E17 99%), url("/static/coast.svg") center / cover; }
main { padding: 0 16px 28px; }
h1 { margin: 4px 0 10px; font-size: clamp(26px, 8.5vw, 34px); line-height: 1.12; }
p { margin-top: 4px; }
.overline { color: #FFC75E; font-size: 12px; font-weight: 600; letter-spacing: .06em; text-transform: uppercase; }
.highlight { margin: 8px 0; font-size: 60px; line-height: 1; }
.hint { margin-top: 16px; padding-top: 16px; border-top: 1px solid #232A3D; color: #A0A7B9; font-size: 14px; }
.actions { display: grid; gap: 10px; margin-top: 24px; }
.button { display: block; width: 100%; padding: 15px; border: 0; border-radius: 14px; background: #232A3D; color: inherit; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
.button:active { opacity: .7; }
.button:first-child { background: #FFB938; color: #141A2E; }

@media (min-width: 520px) {
  body { margin-block: auto; overflow: hidden; border: 1px solid #2A3146; border-radius: 26px; }
  header { flex-basis: 300px; }
  header, main { padding-inline: 28px; }
}
