module.exports = require('../project.config').createAppConfig(['web']);
