<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Finish Tally phone preview</title>
  <style>
    body {
      display: flex;
      justify-content: center;
      gap: 40px;
      margin: 24px;
      background: #cfd7e0;
      color: #12212e;
      font: 16px/1.5 system-ui;
    }
    iframe {
      width: 390px;
      height: min(844px, 92vh);
      border: 8px solid #12212e;
      border-radius: 36px;
      background: white;
    }
    form {
      display: grid;
      align-content: start;
      gap: 12px;
      width: 280px;
    }
  </style>
  <iframe title="Finish Tally"></iframe>
  <form>
    <h1>Phone preview</h1>
    <label><input type="checkbox" name="offline" /> No signal</label>
    <label><input type="checkbox" name="denyLocation" /> Deny location</label>
    <label><input type="checkbox" name="denyCamera" /> Deny camera</label>
    <label>What the camera sees <input type="file" accept="image/*" /></label>
    <button type="button">Restart the app</button>
  </form>
  <script>
    const frame = document.querySelector('iframe');
    const port = new URLSearchParams(location.search).get('serverPort') ?? '3000';
    localStorage.setItem('preview:serverUrl', `http://${location.hostname}:${Number(port)}`);
    localStorage.removeItem('preview:photoUrl');
    frame.src = '/';

    for (const checkbox of document.querySelectorAll('[type=checkbox]')) {
      checkbox.checked = localStorage.getItem(`preview:${checkbox.name}`) === 'true';
      checkbox.onchange = () => localStorage.setItem(`preview:${checkbox.name}`, checkbox.checked);
    }
    document.querySelector('[type=file]').onchange = ({ target }) =>
      localStorage.setItem('preview:photoUrl', URL.createObjectURL(target.files[0]));
    document.querySelector('button').onclick = () => frame.contentWindow.location.reload();
  </script>
</html>
