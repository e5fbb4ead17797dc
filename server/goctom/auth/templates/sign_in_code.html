<!doctype html>
<html lang="{{ translations[0].language }}">
  <body style="margin: 0; padding: 20px; background: #e3f6f3; font-family: Arial, sans-serif">
    <div style="max-width: 440px; margin: auto; background: #ffffff; color: #0b3b4a">
      <div style="padding: 20px; background: #a5e3da; font-size: 20px; font-weight: bold">
        Gốc Tôm
      </div>
      <div style="padding: 20px">
        <h1 style="margin: 0; font-size: 18px">{{ translations[0].heading }}</h1>
        <p style="margin: 16px 0; font-size: 32px; font-weight: bold; letter-spacing: 4px">
          {{ code }}
        </p>
        {% for text in translations %}
        <p lang="{{ text.language }}" style="font-size: 15px; line-height: 22px; color: #3f6b7a">
          {{ text.instruction }} {{ text.warning }}
        </p>
        {% endfor %}
      </div>
    </div>
  </body>
</html>
