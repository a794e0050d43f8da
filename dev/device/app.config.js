module.exports = require('../project.config').createAppConfig(['ios', 'android']);
