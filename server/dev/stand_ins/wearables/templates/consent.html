<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ provider_name }} stand-in</title>
    <style>
      body {
        font: 16px/1.5 system-ui;
        margin: 64px auto;
        max-width: 360px;
        padding: 0 24px;
      }
      button {
        border: 1px solid #111827;
        border-radius: 12px;
        font: inherit;
        height: 52px;
        margin-top: 12px;
        width: 100%;
      }
      button[value='allow'] {
        background: #111827;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <h1>Allow Markwell to read your {{ provider_name }} data?</h1>
    <p>This is the local stand-in for {{ provider_name }}. It serves generated data.</p>
    <p>Requested scope: <code>{{ scope }}</code></p>
    <form method="post">
      <button name="decision" value="allow">Allow</button>
      <button name="decision" value="deny">Deny</button>
    </form>
  </body>
</html>
