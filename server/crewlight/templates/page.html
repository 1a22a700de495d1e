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
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header>{% include "logo.svg" %}Crewlight</header>
    <main>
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
