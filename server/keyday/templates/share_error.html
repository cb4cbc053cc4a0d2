{% extends "page.html" %}
{% from "icons.html" import render_icon %}

{% block title %}{{ texts.errors[error_code].title }}{% endblock %}

{% block content %}
<main class="error">
  <span class="tile">{{ render_icon("clock") }}</span>
  <h1>{{ texts.errors[error_code].title }}</h1>
  <p>{{ texts.errors[error_code].body }}</p>
</main>
{% endblock %}
