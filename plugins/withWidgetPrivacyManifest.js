const { copyFileSync } = require('node:fs');
const { join } = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET = 'ExpoWidgetsTarget';
const MANIFEST = 'PrivacyInfo.xcprivacy';

/**
 * The widget is an executable of its own that reads the app group's defaults, so it needs the app's
 * privacy manifest too. Listed before expo-widgets, so that it runs once the target exists.
 */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const { platformProjectRoot: ios, projectName } = mod.modRequest;
    const project = mod.modResults;
    copyFileSync(join(ios, projectName, MANIFEST), join(ios, TARGET, MANIFEST));

    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    if (target.buildPhases.some(({ comment }) => comment === 'Resources')) return mod;
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: MANIFEST,
      groupName: TARGET,
      isBuildFile: true,
      project,
      targetUuid,
    });
    return mod;
  });
