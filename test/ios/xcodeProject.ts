import { parse as parseProject } from '@bacons/xcode/json';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse as parsePlist } from 'plist';

export const IOS = 'mobile/ios';
export const read = path => readFileSync(path, 'utf8');
export const matchesIn = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);
export const filesUnder = folder =>
  readdirSync(folder, { recursive: true }).map(path => join(folder, path));

export const readXml = path =>
  new DOMParser({ onError: onWarningStopParsing }).parseFromString(read(path), 'text/xml');

export const readPlist = path => parsePlist(read(path));

export const projectText = read(`${IOS}/Amblekin.xcodeproj/project.pbxproj`);
const { objects, rootObject } = parseProject(projectText);
export { objects };
export const project = objects[rootObject];

/** Where each file of the project's tree is, from the repository's root. */
export const paths = new Map();
(function place(id, parent) {
  const { path = '', children, sourceTree } = objects[id];
  if (children) children.forEach(child => place(child, join(parent, path)));
  else if (sourceTree === '<group>') paths.set(id, join(parent, path));
})(project.mainGroup, IOS);

export const configurationsOf = owner =>
  objects[owner.buildConfigurationList].buildConfigurations.map(id => objects[id]);

function target(name) {
  const id = project.targets.find(candidate => objects[candidate].name === name);
  const phases = objects[id].buildPhases.map(phase => objects[phase]);
  const filesOf = isa =>
    phases.find(phase => phase.isa === isa).files.map(file => paths.get(objects[file].fileRef));
  const configurations = configurationsOf(objects[id]);
  const settings = configurations.find(({ name }) => name === 'Release').buildSettings;
  const sources = filesOf('PBXSourcesBuildPhase');
  return {
    ...objects[id],
    id,
    phases,
    configurations,
    settings,
    sources,
    resources: filesOf('PBXResourcesBuildPhase'),
    code: () => sources.map(read).join('\n'),
    info: () => readPlist(join(IOS, settings.INFOPLIST_FILE)),
    entitlements: () => readPlist(join(IOS, settings.CODE_SIGN_ENTITLEMENTS)),
  };
}

export const targets = ['Amblekin', 'AmblekinWatch', 'AmblekinComplication'].map(target);
export const [phone, watch, complication] = targets;
