<header class="trip-header">
  <h1 id="trip-name" dir="auto">Family Share</h1>
  <p id="trip-summary">Loading the trip…</p>
</header>
<main class="panel trip-panel">
  <div id="map" role="region" aria-label="Map of the hikers"></div>
  <div class="details">
    <noscript
      ><p class="notice is-warning">This page needs JavaScript to show the trip.</p></noscript
    >
    <div id="notice" class="notice" role="status" hidden>
      <strong id="notice-title"></strong>
      <p id="notice-message"></p>
    </div>
    <section id="members" hidden>
      <h2>Hikers</h2>
      <ul id="member-list" class="card"></ul>
    </section>
    <section>
      <h2>Good to know</h2>
      <ul class="card explanations">
        <li>
          <strong>An old position is common</strong>
          Phones often lose their signal in the hills. The position updates when the signal returns.
        </li>
        <li>
          <strong>This page shows positions only</strong>
          It does not show alerts or an SOS, and a recent position does not prove that someone is
          well.
        </li>
        <li>
          <strong>Trailkin is not an emergency service</strong>
          If you fear for someone, call the emergency number and give the coordinates and their
          time.
        </li>
      </ul>
    </section>
  </div>
</main>
