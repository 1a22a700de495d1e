<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#1B2B57">
    <meta name="robots" content="noindex">
    <meta property="og:site_name" content="Crewlight">
    <meta property="og:title" content="{{ page.title }}">
    <meta property="og:description" content="{{ page.paragraphs | join(' · ') }}">
    <title>{{ page.title }} · Crewlight</title>
    <style>
      * { box-sizing: border-box; margin: 0; }
      body { min-height: 100vh; display: grid; place-items: center; padding: 16px; color: #F2F1EC; font: 16px/1.45 Inter, system-ui, sans-serif; background: linear-gradient(#1B2B57, #C8607A 45%, #FFC06B 72%, #18305A 72%, #0D1530); }
      main { width: 100%; max-width: 400px; padding: 24px; border-radius: 26px; background: #0B0E17; box-shadow: 0 24px 60px #0B0E1780; overflow-wrap: anywhere; }
      header { display: flex; align-items: center; gap: 8px; margin-bottom: 28px; font-weight: 700; }
      h1 { margin: 4px 0 10px; font-size: 28px; line-height: 1.15; font-weight: 800; letter-spacing: -.02em; }
      p { margin-top: 4px; }
      .hint { margin-top: 16px; padding-top: 16px; border-top: 1px solid #232A3D; color: #A0A7B9; font-size: 14px; }
      .overline { color: #FFC75E; font-size: 12px; font-weight: 600; letter-spacing: .06em; text-transform: uppercase; }
      .highlight { margin: 8px 0; color: #FFFFFF; font-size: 52px; line-height: 1; font-weight: 800; }
      .actions { display: grid; gap: 10px; margin-top: 24px; }
      .button { display: block; width: 100%; padding: 15px; border: 0; border-radius: 14px; background: #232A3D; color: inherit; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; }
      .button:active { opacity: .7; }
      .button:first-child { background: #FFB938; color: #141A2E; }
    </style>
  </head>
  <body>
    <main>
      <header>{% include "logo.svg" %}Crewlight</header>
      {% if page.overline %}<p class="overline">{{ page.overline }}</p>{% endif %}
      <h1>{{ page.title }}</h1>
      {% if page.highlight %}<p class="highlight">{{ page.highlight }}</p>{% endif %}
      {% for paragraph in page.paragraphs %}
      <p>{{ paragraph }}</p>
      {% endfor %}
      {% if page.hints %}<p class="hint">{{ page.hints | join(' ') }}</p>{% endif %}
      {% if page.submit_label or links %}
      <div class="actions">
        {% if page.submit_label %}
        <form method="post"><button class="button">{{ page.submit_label }}</button></form>
        {% endif %}
        {% for label, url in links %}
        <a class="button" href="{{ url }}">{{ label }}</a>
        {% endfor %}
      </div>
      {% endif %}
    </main>
  </body>
</html>
