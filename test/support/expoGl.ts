import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const folder = join(dirname(require.resolve('expo-gl/package.json')), 'common');
const read = (file) => readFileSync(join(folder, file), 'utf8');
const namesIn = (text, pattern): string[] => Array.from(text.matchAll(pattern), ([, name]) => name);

const native = readdirSync(folder)
  .filter((file) => /^EXWebGLMethods.*\.cpp$/.test(file))
  .map(read)
  .join('\n');
const bodyOf = (method) => native.split(`\nNATIVE_METHOD(${method}) {`)[1].split('\n}')[0];
const casesIn = (code) => namesIn(code, /case GL_(\w+):/g);

/** What expo-gl offers on a phone, as its C++ source says. */
export const EXPO_GL = {
  methods: namesIn(read('EXWebGLMethods.def'), /^NATIVE_(?:WEBGL2_)?METHOD\((\w+)\)/gm),
  constants: Object.fromEntries(
    Array.from(
      read('EXWebGLConstants.def').matchAll(/^GL_CONSTANT\((\w+)\) \/\* ?(\S+) \*\//gm),
      ([, name, value]) => [name, Number(value)],
    ),
  ),
  unimplementedMethods: namesIn(native, /^UNIMPL_NATIVE_METHOD\((\w+)\)/gm),
  unimplementedParameters: casesIn(bodyOf('getParameter').match(/(\s*case \w+:)+\s*throw/)![0]),
  pixelStoreParameters: casesIn(bodyOf('pixelStorei')),
};

const GL = EXPO_GL.constants;

/** The uniforms or attributes that a program's shaders declare, so that three goes on to set them. */
function declared({ shaders }, qualifier) {
  const pattern = new RegExp(
    `^\\s*${qualifier} (float|vec\\d|mat\\d) (\\w+)(?:\\[(\\d+)\\])?;`,
    'gm',
  );
  const source = shaders.map((shader) => shader.source).join('\n');
  return Array.from(source.matchAll(pattern), ([, type, name, length]) => ({
    name: length ? `${name}[0]` : name,
    type: type === 'float' ? GL.FLOAT : GL[`FLOAT_${type.toUpperCase()}`],
    size: Number(length ?? 1),
  }));
}

const ANSWERS = {
  getContextAttributes: () => ({ alpha: true, depth: true, stencil: true, antialias: false }),
  getExtension: () => null,
  getShaderPrecisionFormat: () => ({ precision: 23 }),
  getParameter(name) {
    if (name === GL.VERSION) return 'OpenGL ES 3.0';
    return [GL.VIEWPORT, GL.SCISSOR_BOX].includes(name) ? new Int32Array(4) : 16;
  },
  createProgram: () => ({ shaders: [] }),
  shaderSource: (shader, source) => (shader.source = source),
  attachShader: (program, shader) => program.shaders.push(shader),
  getProgramInfoLog: () => '',
  getShaderInfoLog: () => '',
  getProgramParameter(program, name) {
    if (name === GL.ACTIVE_UNIFORMS) return declared(program, 'uniform').length;
    return name === GL.ACTIVE_ATTRIBUTES ? declared(program, 'attribute').length : true;
  },
  getActiveUniform: (program, index) => declared(program, 'uniform')[index],
  getActiveAttrib: (program, index) => declared(program, 'attribute')[index],
  getAttribLocation: (program, name) =>
    declared(program, 'attribute').findIndex((attribute) => attribute.name === name),
};

function faultOf(method, [first]: unknown[]) {
  const nameAmong = (names) => names.find((name) => GL[name] === first);
  if (EXPO_GL.unimplementedMethods.includes(method)) return method;
  if (method === 'getParameter') return nameAmong(EXPO_GL.unimplementedParameters);
  const isIgnored = method === 'pixelStorei' && !nameAmong(EXPO_GL.pixelStoreParameters);
  return isIgnored ? `pixelStorei(${first})` : undefined;
}

/** A context that draws nothing, and notes each use of something that a phone's context lacks. */
export function createPhoneContext(width, height) {
  const calls: string[] = [];
  const faults: string[] = [];
  const members = { ...GL, drawingBufferWidth: width, drawingBufferHeight: height };
  for (const method of EXPO_GL.methods) {
    members[method] = (...args) => {
      const fault = faultOf(method, args);
      if (fault) faults.push(fault);
      calls.push(method);
      if (ANSWERS[method]) return ANSWERS[method](...args);
      return /^(create|get)/.test(method) ? {} : null;
    };
  }
  const gl: any = new Proxy(members, {
    get(target, name: string) {
      if (!(name in target)) faults.push(name);
      return target[name];
    },
  });
  return { gl, calls, faults };
}
