<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ texts.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f6f9; color: rgb(23, 36, 51); font: 16px/1.5 Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 24px; border-radius: 12px; background: #fff">
      <p style="margin: 0 0 16px; color: #1d4ed8; font-size: 17px; font-weight: 700">Keyday</p>
      <h1 style="margin: 0 0 8px; font-size: 20px; line-height: 1.3">{{ texts.subject }}</h1>
      <p style="margin: 0 0 16px">{{ texts.body }}</p>
      {% if code %}
      <p style="margin: 0 0 16px; padding: 16px; border-radius: 10px; background: #e3edff; color: #1d4ed8; font-size: 28px; font-weight: 700; letter-spacing: 6px; text-align: center">{{ code }}</p>
      {% endif %}
      <p style="margin: 0; color: #5b6778; font-size: 14px">{{ texts.footer }}</p>
    </div>
  </body>
</html>
