const {Component, createElement} = require('react');

class MapView extends Component {
  /** As on a phone, a move ends by reporting the new region. */
  animateToRegion(region) {
    this.props.onRegionChangeComplete(region, {isGesture: false});
  }

  render() {
    return createElement('MapView', this.props);
  }
}

module.exports = {
  __esModule: true,
  default: MapView,
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
};
