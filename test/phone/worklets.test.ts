import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parseSync, transformSync, traverse } from '@babel/core';
import { difference } from 'es-toolkit';

// Jest and the preview call a worklet as an ordinary function. A phone rebuilds it on another
// runtime from its source text and a copy of its closure, which is what these tests inspect.

const WORKLET_SOURCE = /'worklet'|react-native-(reanimated|worklets|gesture-handler)/;
const WORKLET_PACKAGES = ['react-native-reanimated', 'react-native-worklets'];
const GENERATED_WORKLET_NAME = 'loadJobHost';
const RUNTIME_GLOBALS = ['Array', 'Infinity', 'Math', 'requestAnimationFrame', 'undefined'];
const LARGE_VALUE_NAME =
  /^(map|openMap|planet|scene|renderData|mask|source|drawing|props|options)$/;

function listSourceFiles() {
  return readdirSync('src', { recursive: true })
    .filter((path) => /\.tsx?$/.test(path) && !/\.(test|d)\./.test(path))
    .map((path) => join('src', path));
}

function visitCode(code, visitor) {
  traverse(parseSync(code, { configFile: false }), visitor);
}

/** The Babel plugin replaces each worklet with a call that passes its closure to a factory. */
function isWorkletFactoryCall(path) {
  return path.node.callee.id?.name.endsWith('Factory');
}

/** The plugin also compiles the callbacks of a gesture that runs them on the JavaScript thread. */
function isJsThreadCallback(path) {
  const references = path.scope.getBinding(path.parent.id?.name)?.referencePaths ?? [path];
  return references.some(
    ({ parentPath }) =>
      parentPath.isCallExpression() && String(parentPath.get('callee')).includes('.runOnJS(true)'),
  );
}

function compileWorklets(filename) {
  const source = readFileSync(filename, 'utf8');
  if (!WORKLET_SOURCE.test(source)) return [];
  const { code } = transformSync(source, {
    filename,
    caller: { name: 'metro', platform: 'ios', supportsStaticESM: true },
  });
  const worklets = [];
  visitCode(code, {
    CallExpression(path) {
      if (!isWorkletFactoryCall(path) || isJsThreadCallback(path)) return;
      const [initData, ...closure] = path.node.arguments[0].properties.map(({ key }) =>
        path.scope.getBinding(key.name),
      );
      const workletCode = initData.path.node.init.properties[0].value.value;
      worklets.push({ filename, path, code: workletCode, closure });
    },
  });
  return worklets;
}

const worklets = listSourceFiles().flatMap(compileWorklets);
const workletNames = [GENERATED_WORKLET_NAME, ...worklets.map(({ path }) => path.parent.id?.name)];

function isWorkletBinding({ kind, path, identifier }) {
  if (kind === 'module') {
    const moduleName = path.parent.source.value;
    return WORKLET_PACKAGES.includes(moduleName) || workletNames.includes(identifier.name);
  }
  if (!path.node.init) return false;
  // Either the worklet itself, or the result of a local function that returns one.
  const creator = path.scope.getBinding(path.node.init.callee?.name)?.path;
  return worklets.some(
    (worklet) =>
      worklet.path.parentPath === path ||
      (worklet.path.parentPath.isReturnStatement() && worklet.path.getFunctionParent() === creator),
  );
}

/** The captured variables for which `predicate` holds, as "file: name". */
function findCaptures(predicate) {
  return worklets.flatMap((worklet) =>
    worklet.closure
      .filter((binding) => predicate(binding, worklet))
      .map(({ identifier }) => `${worklet.filename}: ${identifier.name}`),
  );
}

test('the inspection finds the worklets of directives, hooks and gestures', () => {
  expect(findCaptures(() => true)).toEqual(
    expect.arrayContaining([
      `${join('src/cartography/zoomLevels.ts')}: ZOOM_LEVEL_MIN_SCALES`,
      `${join('src/components/map/useCamera.ts')}: unitsPerPoint`,
      `${join('src/components/map/useCameraGestures.ts')}: cancelAnimation`,
    ]),
  );
});

test('every captured function that a worklet calls is a worklet', () => {
  const isCalled = ({ identifier }, { code }) =>
    new RegExp(`(?<!\\w\\.)\\b${identifier.name}(\\?\\.)?\\(`).test(code);
  expect(
    findCaptures((binding, worklet) => isCalled(binding, worklet) && !isWorkletBinding(binding)),
  ).toEqual([]);
});

test('no worklet captures a variable before its initialization', () => {
  const isDeclaredLater = (binding, { path }) =>
    binding.path.isVariableDeclarator() &&
    binding.path.getFunctionParent() === path.getFunctionParent() &&
    binding.path.node.end > path.node.start;
  expect(findCaptures(isDeclaredLater)).toEqual([]);
});

test('no worklet captures a map, a scene or an object that holds one', () => {
  expect(findCaptures(({ identifier }) => LARGE_VALUE_NAME.test(identifier.name))).toEqual([]);
});

// A default parameter is evaluated before the closure is unpacked, so its constant is a global.
test('worklets use only the globals of the worklet runtime', () => {
  const globalNames = [];
  for (const { code } of worklets) {
    visitCode(code, {
      Program: ({ scope }) => void globalNames.push(...Object.keys(scope.globals)),
    });
  }
  expect(difference(globalNames, RUNTIME_GLOBALS)).toEqual([]);
});
