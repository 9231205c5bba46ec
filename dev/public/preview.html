<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Jumpset preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 40px;
        margin: 24px;
        background: #cfcbc2;
        color: #16181d;
        font: 500 15px/1.4 system-ui;
      }
      iframe {
        width: 390px;
        height: 844px;
        border: 4px solid #16181d;
        border-radius: 48px;
        background: #16181d;
      }
      form,
      label {
        display: grid;
        align-content: start;
        gap: 4px;
      }
      form {
        width: 240px;
        gap: 16px;
      }
      select,
      input,
      button {
        padding: 10px;
        border: 0;
        border-radius: 12px;
        font: inherit;
      }
      button {
        background: #16181d;
        color: #d4f53c;
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <iframe title="Jumpset"></iframe>
    <form>
      <h1>Jumpset preview</h1>
      <label>
        Data
        <select name="sample">
          <option value="">Keep what is stored</option>
          <option value="empty">Empty: first launch</option>
          <option value="profile">A profile, no workouts</option>
          <option value="streak">A 3-day streak</option>
          <option value="history">8 weeks of history</option>
          <option value="small">10 workouts</option>
          <option value="large">3,650 workouts (not kept)</option>
          <option value="interrupted">An interrupted workout</option>
          <option value="unrated">A finished workout, not rated</option>
          <option value="unrated-partial">A partial workout, not rated</option>
          <option value="unrated-first">A first 45-minute workout, not rated</option>
          <option value="unrated-short">A first 15-minute workout, not rated</option>
          <option value="damaged">A damaged record</option>
          <option value="unopenable">Storage that does not open</option>
          <option value="all-badges">All 25 badges</option>
        </select>
      </label>
      <label>Date and time <input name="date" type="datetime-local" /></label>
      <label>Timer speed <input name="speed" type="number" min="1" placeholder="1" /></label>
      <label>
        Camera
        <select name="camera">
          <option value="granted">Granted</option>
          <option value="denied">Denied</option>
          <option value="broken">Fails to start</option>
        </select>
      </label>
      <label>
        Writes that fail <input name="failedWrites" type="number" min="0" placeholder="0" />
      </label>
      <label>
        Sharing
        <select name="sharing">
          <option value="available">Available</option>
          <option value="unavailable">Unavailable</option>
        </select>
      </label>
      <button>Restart the app</button>
    </form>
    <script>
      const parameters = new URLSearchParams(location.search);
      document.querySelector('iframe').src = `/app.html?${parameters}`;

      // Sample data replaces the stored data once; a reload keeps what was done since.
      parameters.delete('sample');
      history.replaceState(null, '', `?${parameters}`);

      for (const control of document.querySelectorAll('form [name]')) {
        control.value = parameters.get(control.name) ?? control.value;
      }
    </script>
  </body>
</html>
