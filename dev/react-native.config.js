module.exports = require('@tilia/mobile/react-native.config');
