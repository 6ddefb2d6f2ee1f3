const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const productionConfig = require("../metro.config");

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;

// In a browser, expo-sqlite runs as WebAssembly.
config.resolver.assetExts.push("wasm");

// By default Metro watches only the workspaces, and the app is in the root package.
config.watchFolders.push(path.join(__dirname, "../app"), path.join(__dirname, "../contract"));

module.exports = config;
