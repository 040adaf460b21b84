<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Portolan partner sandbox</title>
<style>
  body { font: 15px/1.4 system-ui, sans-serif; max-width: 70rem; margin: 2rem auto; padding: 0 1rem; }
  main { display: grid; grid-template-columns: repeat(auto-fill, minmax(19rem, 1fr)); gap: 1rem; }
  form { border: 1px solid gray; border-radius: 8px; padding: 0 1rem 1rem; }
  label { display: grid; margin-bottom: 0.5rem; }
  pre { white-space: pre-wrap; max-height: 14rem; overflow: auto; position: sticky; top: 0; background: Canvas; }
  th, td { text-align: left; padding-right: 1.5rem; }
</style>
{% macro render_select(label, name, values) %}
<label>{{ label }}<select name="{{ name }}">{% for value in values %}<option>{{ value }}</option>{% endfor %}</select></label>
{% endmacro %}
<h1>Portolan partner sandbox</h1>
<pre role="status">The response to each form appears here.</pre>
<main>
  <form action="/control/mail" data-method="GET">
    <h2>Inbox</h2>
    <label>Email <input name="to" type="email" required></label>
    <button>Show mail</button>
  </form>
  <form action="/control/verifications" data-method="POST">
    <h2>Verification</h2>
    <label>Email <input name="email" type="email" required></label>
    {{ render_select("Status", "status", ["verified", "rejected", "pending"]) }}
    <label>Reason <input name="reason" placeholder="document_unreadable"></label>
    <button>Set status</button>
  </form>
  <form action="/control/deposits" data-method="POST">
    <h2>Incoming bank transfer</h2>
    <label>IBAN or account number <input name="account" required></label>
    <label>Amount <input name="amount" value="1000.00" required></label>
    <label>Sender name <input name="senderName" required></label>
    <label>Reference <input name="reference"></label>
    <button>Deposit</button>
  </form>
  <form action="/control/transfers" data-method="POST">
    <h2>Payment or conversion</h2>
    <label>Transaction ID <input name="transactionId" required></label>
    {{ render_select("Status", "status", ["completed", "failed", "returned"]) }}
    <label>Returned amount <input name="amount"></label>
    <label>Reason <input name="reason" placeholder="account_closed"></label>
    <button>Set status</button>
  </form>
  <form action="/control/faucet" data-method="POST">
    <h2>Faucet</h2>
    <label>Address <input name="address" required></label>
    {{ render_select("Asset", "asset", asset_ids) }}
    <label>Amount <input name="amount" value="1" required></label>
    <button>Send</button>
  </form>
  <form action="/control/config" data-method="PATCH">
    <h2>Faults (probability, 0 to 1)</h2>
    {{ render_select("autoAdvance", "autoAdvance", [switches.autoAdvance, not switches.autoAdvance]) }}
    {% for name in ["duplicateWebhooks", "reorderWebhooks", "dropWebhooks", "timeoutAfterAccept", "errorRate"] %}
    <label>{{ name }} <input name="{{ name }}" type="number" min="0" max="1" step="any" value="{{ switches[name] | float }}"></label>
    {% endfor %}
    <button>Apply</button>
  </form>
</main>
<h2>Latest payments and conversions</h2>
<table>
  <tr><th>Transaction ID</th><th>Recipient</th><th>Amount</th><th>Status</th></tr>
  {% for transfer in transfers if transfer.request %}
  <tr>
    <td><code>{{ transfer.key }}</code></td>
    <td>{{ transfer.toAsset or transfer.request.beneficiary.name }}</td>
    <td>{{ transfer.request.amountOut }}</td>
    <td>{{ transfer.status }} {{ transfer.reason or "" }}</td>
  </tr>
  {% endfor %}
</table>
<script>
  document.addEventListener('submit', async (event) => {
    event.preventDefault();
    const { action, dataset: { method } } = event.target;
    const fields = [...new FormData(event.target)].filter(([, value]) => value !== '');
    const response = method === 'GET'
      ? await fetch(`${action}?${new URLSearchParams(fields)}`)
      : await fetch(action, {
          method,
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(Object.fromEntries(fields)),
        });
    document.querySelector('pre').textContent =
      `${response.status} ${JSON.stringify(await response.json(), null, 2)}`;
  });
</script>
</html>
