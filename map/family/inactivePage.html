<main class="panel inactive-panel">
  <h1>This link is no longer active</h1>
  <p>
    A link stops working when it expires, when the organizer revokes it, or 24 hours after the trip
    ends. This says nothing about how the hikers are.
  </p>
  <p>Ask the person who sent it for a new link.</p>
</main>
