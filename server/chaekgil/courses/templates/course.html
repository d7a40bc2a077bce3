{% extends "base.html" %}

{% block open_graph %}
<meta property="og:url" content="{{ page_url }}" />
<meta property="og:image" content="{{ page_url }}/preview.png" />
<meta property="og:image:width" content="{{ image_size.width }}" />
<meta property="og:image:height" content="{{ image_size.height }}" />
<meta name="twitter:card" content="summary_large_image" />
{% endblock %}

{% block content %}
<main>
  <svg class="outline" viewBox="{{ outline.view_box }}" role="img" aria-label="{{ text.outline_label }}">
    <pattern id="grid" width="16" height="16" patternUnits="userSpaceOnUse"><circle cx="8" cy="8" r="1" /></pattern>
    <rect width="100%" height="100%" fill="url(#grid)" />
    {% for leg in outline.polylines %}
    <polyline {% if leg.is_estimated %}class="estimated"{% endif %} points="{{ leg.points }}" />
    {% endfor %}
    {% for stop in outline.markers | reverse %}
    <g {% if stop.is_library %}class="library"{% endif %} transform="translate({{ stop.position }})">
      <circle r="14" /><text>{{ stop.number }}</text>
    </g>
    {% endfor %}
  </svg>
  <h1>{{ title }}</h1>
  <p class="muted">{{ summary }}</p>
  <ol>
    {% for row in rows %}
    <li {% if row.is_library %}class="library"{% endif %}>
      {% if row.walk %}<p class="leg muted">{{ row.walk }}</p>{% endif %}
      <div class="stop">
        <span class="number">{{ loop.index }}</span>
        <div>
          <h2>{{ row.name }}</h2>
          <p class="muted">{{ row.detail }}</p>
        </div>
        <a href="{{ row.directions_url }}" aria-label="{{ text.directions }}: {{ row.name }}">{{ text.directions }}</a>
      </div>
    </li>
    {% endfor %}
  </ol>
  {% if is_estimated %}<p class="muted">{{ text.estimate_notice }}</p>{% endif %}
  <p class="muted">{{ text.hours_notice }}</p>
  <div class="actions"><a class="button" href="{{ app_url }}">{{ text.open_in_app }}</a></div>
</main>
{% endblock %}

{% block credit %}
<p class="muted">
  {{ expiry }}<br />
  <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>
</p>
{% endblock %}
