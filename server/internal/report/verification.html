<!doctype html>
<html lang="{{.Language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="referrer" content="no-referrer">
<title>{{.Translate "title"}} · Fulmara</title>
<style nonce="{{.Nonce}}">
  :root {
    color-scheme: light dark;
    --background: #f4f6fa; --surface: #fff; --border: #dde2ec; --text: #101a33; --text-secondary: #566079;
    --primary: #2447d6; --on-primary: #fff;
    --ok: #067647; --ok-container: #dcfae6;
    --warning: #854a0e; --warning-container: #fef3c7;
    --alert: #b42318; --alert-container: #fee4e2;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0b1222; --surface: #162038; --border: #2a3654; --text: #f4f6fa; --text-secondary: #a3adc4;
      --primary: #93abff; --on-primary: #0b1222;
      --ok: #6ce9a6; --ok-container: #0c3323;
      --warning: #fdd663; --warning-container: #3a2c08;
      --alert: #fda29b; --alert-container: #4a1511;
    }
  }
  body {
    max-width: 34rem; margin: 0 auto; padding: 1.5rem 1rem; overflow-wrap: anywhere;
    font: 1rem/1.4 Inter, system-ui, sans-serif; color: var(--text); background: var(--background);
  }
  header { display: flex; align-items: center; gap: 0.6rem; font-size: 1.125rem; font-weight: 600; }
  h1 { margin: 1.5rem 0 1rem; font-size: 1.75rem; line-height: 1.2; }
  strong { display: block; font-size: 1.125rem; font-weight: 600; }
  dl, .panel { margin: 1rem 0; padding: 1rem; border-radius: 14px; background: var(--surface); border: 1px solid var(--border); }
  .ok { color: var(--ok); background: var(--ok-container); border-color: transparent; }
  .warning { color: var(--warning); background: var(--warning-container); border-color: transparent; }
  .alert { color: var(--alert); background: var(--alert-container); border-color: transparent; }
  dt, small { font-size: 0.875rem; color: var(--text-secondary); }
  dd { margin: 0 0 0.75rem; font-weight: 600; }
  #sha256 { margin: 0; font: 0.875rem/1.5 ui-monospace, monospace; }
  label {
    position: relative; display: block; margin-bottom: 0.5rem; padding: 0.85rem 1rem; border-radius: 12px; cursor: pointer;
    text-align: center; font-weight: 600; color: var(--on-primary); background: var(--primary);
  }
  label:focus-within { outline: 2px solid var(--primary); outline-offset: 2px; }
  label:active { opacity: 0.8; }
  input { position: absolute; inset: 0; width: 100%; opacity: 0; cursor: pointer; }
</style>
</head>
<body>
<header>
  <svg width="36" height="36" viewBox="14 13 80 80" aria-hidden="true">
    <rect x="14" y="13" width="80" height="80" rx="18" fill="#101A33"/>
    <path d="M58.5 27 42 50.5h10.5L49.5 66 66 42.5H55.5z" fill="#FFC53D" stroke="#FFC53D" stroke-width="2" stroke-linejoin="round"/>
    <path d="M35 77.5a34 34 0 0 1 38 0" fill="none" stroke="#F4F6FA" stroke-width="4" stroke-linecap="round"/>
  </svg>
  Fulmara
</header>
<main>
<h1>{{.Translate "title"}}</h1>
{{if .Report}}
  {{if .Report.IsSuperseded}}
    <p class="panel warning"><strong>{{.Translate "superseded"}}</strong> {{.Translate "superseded_text"}}</p>
  {{end}}
  <div id="results" role="status">
    <p id="unchecked" class="panel"><strong>{{.Translate "unchecked"}}</strong> {{.Translate "unchecked_text"}}</p>
    <p id="match" class="panel ok" hidden><strong>✓ {{.Translate "match"}}</strong> {{.Translate "match_text"}}</p>
    <p id="mismatch" class="panel alert" hidden><strong>✗ {{.Translate "mismatch"}}</strong> {{.Translate "mismatch_text"}}</p>
    <p id="unreadable" class="panel warning" hidden>{{.Translate "unreadable"}}</p>
  </div>
  <noscript><p class="panel warning">{{.Translate "unreadable"}}</p></noscript>
  <label>{{.Translate "choose"}} <input type="file" accept="application/pdf"></label>
  <small>{{.Translate "privacy"}}</small>
  <dl>
    <dt>{{.Translate "issuer"}}</dt>
    <dd>{{.Report.IssuerName}}</dd>
    <dt>{{.Translate "report"}}</dt>
    <dd>{{.Report.Reference}}</dd>
    <dt>{{.Translate "date"}}</dt>
    <dd>{{.Report.Date}}</dd>
    <dt>{{.Translate "status"}}</dt>
    <dd>{{if .Report.IsSuperseded}}{{.Translate "superseded"}}{{else}}{{.Translate "current"}}{{end}}</dd>
    <dt>SHA-256</dt>
    <dd id="sha256">{{.Report.SHA256}}</dd>
  </dl>
  <small>{{.Translate "scope"}}</small>
  <script nonce="{{.Nonce}}">
    function showResult(resultId) {
      for (const result of document.getElementById('results').children) {
        result.hidden = result.id !== resultId;
      }
    }

    async function computeSha256(file) {
      const digest = await crypto.subtle.digest('SHA-256', await file.arrayBuffer());
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
    }

    const input = document.querySelector('input');
    input.addEventListener('change', async () => {
      const [file] = input.files;
      showResult('unchecked');
      if (!file) {
        return;
      }
      const resultId = await computeSha256(file).then(
        (sha256) => (sha256 === document.getElementById('sha256').textContent ? 'match' : 'mismatch'),
        () => 'unreadable',
      );
      // Another file can be chosen while a large one is hashed.
      if (file === input.files[0]) {
        showResult(resultId);
      }
    });
  </script>
{{else}}
  <p class="panel alert"><strong>{{.Translate "unknown"}}</strong> {{.Translate "unknown_text"}}</p>
{{end}}
</main>
</body>
</html>
