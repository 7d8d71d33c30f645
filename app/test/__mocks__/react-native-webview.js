module.exports = {WebView: 'WebView'};
