<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <meta name="format-detection" content="telephone=no">
    <meta name="theme-color" content="#f4f6f9">
    <link rel="icon" href="data:,">
    <title>{% block title %}{% endblock %} · Keyday</title>
    <style>
{% include "page.css" %}
    </style>
  </head>
  <body>
    <header>
      <svg class="logo" viewBox="0 0 44 44" aria-hidden="true">
        <rect width="44" height="44" rx="10" fill="currentColor"/>
        <path d="M22 8 35 18v16H9V18z" fill="#fff" stroke="#fff" stroke-width="2" stroke-linejoin="round"/>
        <circle cx="22" cy="21" r="4" fill="currentColor"/>
        <path d="M20.5 23h3l1.5 8h-6z" fill="currentColor"/>
      </svg>
      <span class="brand">Keyday</span>
      <a class="language" href="?lang={{ texts.other_language.code }}" lang="{{ texts.other_language.code }}">{{ texts.other_language.name }}</a>
    </header>
    {% block content %}{% endblock %}
  </body>
</html>
