{% extends "base.html" %}

{% block content %}
<main class="unavailable">
  <svg class="outline" viewBox="0 0 240 150" aria-hidden="true">
    <polyline points="48,108 84,108 98,70 126,70" />
    <polyline class="estimated" points="138,70 164,70 176,42 204,42" opacity="0.4" />
    <g class="library" transform="translate(48 108)"><circle r="14" /><text>1</text></g>
  </svg>
  <h1>{{ title }}</h1>
  <p class="muted">{{ description }}</p>
</main>
{% endblock %}
