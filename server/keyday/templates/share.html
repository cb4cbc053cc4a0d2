{% extends "page.html" %}
{% from "icons.html" import render_icon %}

{# The project's title stays out of <title>, which messengers copy into link previews. #}
{% block title %}{{ texts.title }}{% endblock %}

{% block content %}
<main>
  <section class="card padded">
    <span class="chip notice">{{ texts.read_only }}</span>
    <h1>{{ snapshot.project.title }}</h1>
    {% if snapshot.project.address %}
    <p class="detail">{{ render_icon("location") }}<span>{{ snapshot.project.address }}</span></p>
    {% endif %}
    <p class="detail">{{ render_icon("calendar") }}<span>{{ texts.inspected_on.format(date=inspection_date) }}</span></p>
  </section>

  <h2>{{ texts.defects }} · {{ snapshot.defects | length }}</h2>
  {% if snapshot.defects %}
  <ul class="card padded counts">
    {% for severity, name in texts.severity.items() %}
    <li class="{{ severity }}"><strong>{{ severity_counts[severity] }}</strong> {{ name }}</li>
    {% endfor %}
  </ul>
  {% else %}
  <p class="card padded detail accepted">{{ render_icon("check") }}<span>{{ texts.no_defects }}</span></p>
  {% endif %}

  <h2>{{ texts.documents }}</h2>
  <ul class="card documents">
    {% for export in snapshot.documentExports %}
    <li>
      <a href="../shares/{{ share_id }}/document-exports/{{ export.id }}">
        <span class="tile">{{ render_icon("document") }}</span>
        <span class="description">
          <strong>{{ texts.document_type[export.type] }}</strong>
          <span class="muted">
            PDF
            {% if export.documentNumber %} · {{ texts.document_number.format(number=export.documentNumber) }}{% endif %}
          </span>
          {% if export.partCount > 1 %}
          <span class="chip neutral">{{ texts.part.format(number=export.partNumber, count=export.partCount) }}</span>
          {% endif %}
          {% if export.verdict %}
          <span class="chip {{ export.verdict }}">{{ texts.verdict[export.verdict] }}</span>
          {% endif %}
        </span>
        {{ render_icon("download", texts.download) }}
      </a>
    </li>
    {% else %}
    <li class="padded muted">{{ texts.no_documents }}</li>
    {% endfor %}
  </ul>

  <section class="card padded app">
    <a class="button" href="keyday://shares/{{ share_id }}">{{ texts.open_in_app }}</a>
    <p class="muted">{{ texts.code_hint }}</p>
    <p class="code" translate="no">{{ grouped_share_id }}</p>
  </section>

  <p class="detail expiry">{{ render_icon("clock") }}<span>{{ texts.expires.format(expires_in=expires_in) }}</span></p>
</main>
{% endblock %}
