<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Child Travel Time preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <iframe title="Child Travel Time" allow="microphone; autoplay"></iframe>
    <form autocomplete="off">
      <h1>Simulator</h1>
      <p id="hint">
        Start a trip and search for “zoo”. The car drives, and time speeds up, while the puzzle
        shows.
      </p>
      <fieldset>
        <legend>Car</legend>
        <label>
          Time
          <select name="speedFactor">
            <option value="1">Real time</option>
            <option value="10">10×</option>
            <option value="40" selected>40×</option>
            <option value="120">120×</option>
          </select>
        </label>
        <label>
          Traffic
          <select name="pace">
            <option value="1">Flowing</option>
            <option value="0.1">Jam</option>
            <option value="0">Parked</option>
          </select>
        </label>
        <label>Tunnel <input type="checkbox" name="isInTunnel" /></label>
        <label>
          Start position
          <input
            name="startPosition"
            placeholder="latitude, longitude"
            pattern="\s*-?[0-8]?\d(\.\d+)?\s*,\s*-?(1[0-7]\d|\d?\d)(\.\d+)?\s*"
            title="Latitude and longitude in degrees, such as 47.0667, 9.5"
            required
          />
        </label>
        <button>Move the car there</button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <label>Offline <input type="checkbox" name="isOffline" /></label>
        <label>In the background <input type="checkbox" name="isInBackground" /></label>
        <label>Deny location <input type="checkbox" name="isLocationDenied" /></label>
        <label>Child lock <input type="checkbox" name="isChildLockOn" /></label>
      </fieldset>
      <fieldset>
        <legend>Display</legend>
        <label>
          Size
          <select name="size">
            <option value="320x568">Small phone</option>
            <option value="390x844" selected>Phone</option>
            <option value="844x390">Phone, landscape</option>
            <option value="1180x820">Tablet</option>
          </select>
        </label>
        <label>
          Language
          <select name="language">
            <option value="en">English</option>
            <option value="de">Deutsch</option>
            <option value="fr">Français</option>
            <option value="es">Español</option>
          </select>
        </label>
        <label>
          Text size
          <select name="textScale">
            <option value="1">100%</option>
            <option value="1.5">150%</option>
            <option value="2">200%</option>
          </select>
        </label>
        <label>Reduce motion <input type="checkbox" name="isReduceMotionEnabled" /></label>
      </fieldset>
      <button type="reset">Reset and erase all data</button>
    </form>
    <script type="module" src="./panel.ts"></script>
  </body>
</html>
