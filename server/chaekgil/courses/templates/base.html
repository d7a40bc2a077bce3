<!doctype html>
<html lang="{{ text.locale }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ title }} · {{ text.app_name }}</title>
    <meta name="description" content="{{ description }}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="{{ text.app_name }}" />
    <meta property="og:title" content="{{ title }}" />
    <meta property="og:description" content="{{ description }}" />
    {% block open_graph %}{% endblock %}
    <style>{{ stylesheet }}</style>
  </head>
  <body>
    <header class="brand">
      <svg width="24" height="24" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="1.6" stroke-linejoin="round" aria-hidden="true">
        <path d="M12 6.5C10 5 7 4.5 3 4.5v13c4 0 7 .5 9 2 2-1.5 5-2 9-2v-13c-4 0-7 .5-9 2Zm0 0v13" />
      </svg>
      <strong>{{ text.app_name }}</strong>
      <span class="muted">{{ text.tagline }}</span>
    </header>
    {% block content %}{% endblock %}
    <footer>
      {% if store_links %}
      <nav aria-label="{{ text.get_app }}">
        {% for name, url in store_links %}<a href="{{ url }}">{{ name }}</a>{% endfor %}
      </nav>
      {% endif %}
      <nav aria-label="{{ text.language_menu }}">
        {% for code, other_text in page_texts.items() %}
        <a href="?lang={{ code }}" lang="{{ other_text.locale }}" {% if other_text is sameas text %}aria-current="true"{% endif %}>{{ other_text.language_name }}</a>
        {% endfor %}
      </nav>
      {% block credit %}{% endblock %}
    </footer>
  </body>
</html>
