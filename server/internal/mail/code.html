<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; font: 16px/24px -apple-system, Roboto, Helvetica, Arial, sans-serif">
    <div style="max-width: 440px; margin: 0 auto; padding: 40px 24px">
      <p style="margin: 0 0 32px; font-size: 18px; font-weight: 700">Rollcue</p>
      <h1 style="margin: 0 0 8px; font-size: 26px; line-height: 32px">{{.Heading}}</h1>
      <p style="margin: 0">{{.Instruction}}</p>
      <div style="margin: 24px 0; padding: 20px; border: 1px solid #8a8a8a; border-radius: 12px; text-align: center">
        <strong style="font: 700 34px/40px Menlo, Consolas, monospace; letter-spacing: 8px">{{.Code}}</strong>
      </div>
      <p style="margin: 0 0 32px">{{.Expiry}}</p>
      <p style="margin: 0; font-size: 14px; line-height: 20px">{{.Disclaimer}}</p>
    </div>
  </body>
</html>
