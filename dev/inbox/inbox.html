<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Tallypot inbox</title>
    <style>
      body {
        max-width: 40rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font-family: system-ui, sans-serif;
      }
      article {
        border-top: 1px solid gray;
      }
      pre {
        font: inherit;
        white-space: pre-wrap;
      }
      main:empty::before {
        content: 'No mail yet. Ask for a sign-in code in the app.';
      }
    </style>
  </head>
  <body>
    <h1>Tallypot inbox</h1>
    <main></main>
    <template>
      <article>
        <h2></h2>
        <small></small>
        <pre></pre>
      </article>
    </template>
    <script type="module">
      const POLL_INTERVAL_MS = 1000;
      const list = document.querySelector('main');
      const template = document.querySelector('template');
      let renderedJson = '';

      function renderMail({to, subject, text, receivedAt}) {
        const article = template.content.cloneNode(true);
        const time = new Date(receivedAt).toLocaleTimeString();
        article.querySelector('h2').textContent = subject;
        article.querySelector('small').textContent =
          `To ${to.join(', ')} at ${time}`;
        article.querySelector('pre').textContent = text;
        return article;
      }

      async function refreshList() {
        const json = await (await fetch('/mail.json')).text();
        // Rendering an unchanged list would clear the text selection.
        if (json !== renderedJson) {
          renderedJson = json;
          list.replaceChildren(...JSON.parse(json).map(renderMail));
        }
      }

      refreshList();
      setInterval(refreshList, POLL_INTERVAL_MS);
    </script>
  </body>
</html>
