<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{.Subject}}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f4f6fa">
    <table
      role="presentation"
      align="center"
      width="100%"
      cellpadding="0"
      cellspacing="0"
      style="
        max-width: 560px;
        font:
          16px/24px Inter,
          Helvetica,
          Arial,
          sans-serif;
        color: #101a33;
      "
    >
      <tr>
        <td
          style="
            padding: 16px 24px;
            border-radius: 14px 14px 0 0;
            background: #101a33;
            font-size: 18px;
            font-weight: 700;
            color: #ffc53d;
          "
        >
          Fulmara
        </td>
      </tr>
      <tr>
        <td
          style="
            padding: 24px;
            border-radius: 0 0 14px 14px;
            background: #ffffff;
            overflow-wrap: anywhere;
          "
        >
          <h1 style="margin: 0; font-size: 22px; line-height: 28px">{{.Subject}}</h1>
          {{range .Paragraphs}}
          <p style="margin: 16px 0 0; white-space: pre-line">{{.}}</p>
          {{end}} {{with .Code}}
          <p
            style="
              margin: 16px 0 0;
              padding: 16px;
              border-radius: 10px;
              background: #e8edff;
              font:
                700 26px/32px Menlo,
                Consolas,
                monospace;
              letter-spacing: 3px;
              text-align: center;
            "
          >
            {{.}}
          </p>
          {{end}} {{range .Items}}
          <p style="margin: 12px 0 0; padding-top: 12px; border-top: 1px solid #dde2ec">
            <strong>{{.Title}}</strong><br />
            <span style="color: #566079">{{.Detail}}</span>
          </p>
          {{end}} {{with .Action}}
          <p style="margin: 24px 0 0">
            <a
              href="{{trustURL .URL}}"
              style="
                display: inline-block;
                padding: 12px 24px;
                border-radius: 12px;
                background: #2447d6;
                font-weight: 600;
                color: #ffffff;
                text-decoration: none;
              "
              >{{.Label}}</a
            >
          </p>
          {{end}}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; font-size: 13px; line-height: 19px; color: #566079">
          {{.Footer}}
        </td>
      </tr>
    </table>
  </body>
</html>
