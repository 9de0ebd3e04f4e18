<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title data-text="title">Video call</title>
    <link rel="stylesheet" href="/rooms/assets/room.css" />
    <script type="module" src="/rooms/assets/room.js"></script>
  </head>
  <body>
    <main id="call">
      <img class="doctor" src="/rooms/assets/doctor.svg" alt="" />
      <header>
        <h1 id="doctor-name"></h1>
        <p><span id="specialty"></span> · <span id="duration" role="timer"></span></p>
      </header>
      <div class="self-view">
        <video id="self-view" autoplay muted playsinline></video>
        <p id="camera-notice" role="status"></p>
      </div>
      <footer>
        <p id="connection-notice" role="status"></p>
        <button id="microphone" type="button" disabled>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <rect x="9" y="3" width="6" height="11" rx="3" />
            <path d="M5.5 11a6.5 6.5 0 0 0 13 0M12 17.5V21" />
            <path class="slash" d="M4 4l16 16" />
          </svg>
          <span data-text="mute"></span>
        </button>
        <button id="camera" type="button" disabled>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <rect x="3" y="6" width="12" height="12" rx="2.5" />
            <path d="M15 10.5l6-3v9l-6-3" />
            <path class="slash" d="M3 3l18 18" />
          </svg>
          <span data-text="stopVideo"></span>
        </button>
        <button id="hang-up" type="button">
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="M2.5 12c5-5 14-5 19 0l-1.5 4-4.5-1.5v-3h-7v3L4 16z" />
          </svg>
          <span data-text="hangUp"></span>
        </button>
      </footer>
    </main>
    <main id="ended" hidden>
      <h1 data-text="ended"></h1>
      <p data-text="summaryFollows"></p>
    </main>
  </body>
</html>
