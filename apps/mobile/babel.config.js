// Metro assumes this preset by itself; Jest has to be told.
module.exports = { presets: ['babel-preset-expo'] };
