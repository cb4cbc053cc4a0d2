/* Draws react-native-web's Switch (track, thumb, input) in the shape of the iOS control. */
div:has(> input[role="switch"]) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role="switch"]) > div:nth-child(1) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(> input[role="switch"]) > div:nth-child(2) {
  top: 2px;
  left: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background-color: white !important;
  box-shadow: 0 1px 3px rgb(0 0 0 / 25%) !important;
}

div:has(> input[role="switch"]:checked) > div:nth-child(2) {
  left: 22px;
}
