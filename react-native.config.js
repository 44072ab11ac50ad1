// The CLI applies this default only when a config file exists. Without it `npm run ios` has no pods.
module.exports = { project: { ios: { automaticPodsInstallation: true } } };
