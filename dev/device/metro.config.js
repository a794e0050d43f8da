module.exports = require('../project.config').createMetroConfig(__dirname);
