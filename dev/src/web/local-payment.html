<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Local payment page</title>
    <style>
      main {
        display: grid;
        gap: 12px;
        padding: 24px 16px;
        font:
          15px/22px system-ui,
          sans-serif;
        text-align: center;
      }
      button {
        min-height: 48px;
        font: inherit;
      }
    </style>
  </head>
  <body>
    <main>
      <h1><span id="total"></span> MAD</h1>
      <p>This page stands in for the card processor. No money moves.</p>
      <button value="approved" data-return="ok">Approve</button>
      <button value="declined" data-return="failed">Decline</button>
      <button value="cancelled" data-return="cancelled">Cancel</button>
    </main>
    <script type="module">
      const query = new URLSearchParams(location.search);
      document.querySelector('#total').textContent = query.get('total');
      for (const button of document.querySelectorAll('button')) {
        button.onclick = () => {
          parent.postMessage({
            orderId: query.get('order'),
            event: button.value,
          });
          location.replace(`done/${button.dataset.return}`);
        };
      }
    </script>
  </body>
</html>
