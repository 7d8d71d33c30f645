/* Leaflet puts a marker's top left corner on its point. */
.map-pin,
.map-name {
  translate: -50% -50%;
}

.map-pin {
  border-radius: 50%;
}

.map-name > div {
  display: flex;
  width: max-content;
  max-width: 104px;
}

/* Only its label takes a click, so that the pin under its pole still can. */
.leaflet-container .leaflet-marker-icon.map-flag {
  width: max-content;
  translate: -50% -100%;
  pointer-events: none;
}

.leaflet-container .leaflet-right .leaflet-control-zoom {
  margin: 0 12px 96px 0;
  border: 0;
  border-radius: 22px;
  overflow: hidden;
  box-shadow: 0 1px 6px rgb(0 0 0 / 20%);
}

.leaflet-container .leaflet-right .leaflet-control-zoom a {
  width: 44px;
  height: 44px;
  font: 24px / 44px PublicSans-Regular;
}
