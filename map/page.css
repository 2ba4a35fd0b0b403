html,
body,
#map {
  height: 100%;
  margin: 0;
}
