const {Component, createElement} = require('react');

exports.WebView = class extends Component {
  goBack = jest.fn();
  render = () => createElement('WebView', this.props);
};
