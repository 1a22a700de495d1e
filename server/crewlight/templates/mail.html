<!doctype html>
<html lang="{{ mail.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light dark">
    <title>{{ mail.subject }}</title>
    {# Some mail clients drop this element, so the light theme is inline. #}
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #0B0E17 !important; color: #F2F1EC !important; }
        .card { border-color: #2A3146 !important; background: #151A28 !important; }
        .brand { background: #232A3D !important; }
        .highlight { background: #382C10 !important; color: #FFC75E !important; }
        .detail { color: #A0A7B9 !important; }
        .button { background: #FFB938 !important; color: #141A2E !important; }
      }
    </style>
  </head>
  <body style="margin:0;padding:24px 16px;background:#F6F5F1;color:#141A2E;font:16px/1.45 Inter,-apple-system,Helvetica,Arial,sans-serif">
    {# The inbox shows the first text of the body beside the subject. #}
    <div style="display:none">{{ mail.paragraphs | join(' · ') }}</div>
    <div class="card" style="max-width:460px;margin:0 auto;overflow:hidden;overflow-wrap:anywhere;border:1px solid #E0DED6;border-radius:18px;background:#FFFFFF">
      <div class="brand" style="padding:16px 24px;background:#141A2E;color:#FFB938;font-size:18px;font-weight:800">Crewlight</div>
      <div style="padding:24px">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:1.25">{{ mail.subject }}</h1>
        {% if mail.highlight %}
        <p class="highlight" style="margin:0 0 16px;padding:14px;border-radius:14px;background:#FFF0CE;font-size:40px;font-weight:800;letter-spacing:2px;text-align:center">{{ mail.highlight }}</p>
        {% endif %}
        {% for paragraph in mail.paragraphs %}
        {% if loop.first %}
        <p style="margin:0">{{ paragraph }}</p>
        {% else %}
        <p class="detail" style="margin:8px 0 0;color:#5B6275">{{ paragraph }}</p>
        {% endif %}
        {% endfor %}
        {% if mail.button %}
        <a class="button" href="{{ mail.button.url }}" style="display:block;margin-top:20px;padding:15px;border-radius:14px;background:#141A2E;color:#FFFFFF;font-weight:600;text-align:center;text-decoration:none">{{ mail.button.label }}</a>
        {% endif %}
      </div>
    </div>
    {% if mail.footer %}
    <p class="detail" style="max-width:412px;margin:16px auto 0;color:#5B6275;font-size:13px;text-align:center">{{ mail.footer }}</p>
    {% endif %}
  </body>
</html>
