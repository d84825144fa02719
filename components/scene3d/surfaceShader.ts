const RAMP_STOPS = 6;

const vertexShader = /* glsl */ `
  attribute vec3 paint;
  varying vec3 vNormal;
  varying vec3 vToEye;
  varying vec3 vPaint;
  varying vec3 vInBox;

  void main() {
    vec4 seen = modelViewMatrix * vec4(position, 1.0);
    vNormal = normalize(normalMatrix * clamp(normal, -1e6, 1e6));
    vToEye = -seen.xyz;
    vPaint = paint;
    vInBox = position;
    gl_Position = projectionMatrix * seen;
  }
`;

const fragmentShader = /* glsl */ `
  uniform vec3 ramp[${RAMP_STOPS}];
  uniform float opacity;
  uniform float rimOpacity;
  uniform float brightness;
  uniform float pixelRatio;
  varying vec3 vNormal;
  varying vec3 vToEye;
  varying vec3 vPaint;
  varying vec3 vInBox;

  const vec3 KEY_LIGHT = vec3(-0.34, 0.58, 0.74);
  // Blue, so that the palest colours do not turn grey.
  const vec3 SHADOW = vec3(0.26, 0.36, 0.6);

  vec3 colourAt(float shade) {
    float place = clamp(shade, 0.0, 1.0) * float(${RAMP_STOPS - 1});
    vec3 colour = ramp[0];
    for (int stop = 1; stop < ${RAMP_STOPS}; stop++) {
      colour = mix(colour, ramp[stop], clamp(place - float(stop - 1), 0.0, 1.0));
    }
    return colour;
  }

  // One width on screen however the surface leans, fading where the lines would crowd together.
  float meshLine(vec2 place) {
    vec2 across = dFdx(place);
    vec2 down = dFdy(place);
    vec2 perPixel = max(sqrt(across * across + down * down), 1e-6);
    vec2 pixelsAway = abs(fract(place - 0.5) - 0.5) / perPixel;
    vec2 ink = clamp(0.3 * pixelRatio + 0.5 - pixelsAway, 0.0, 1.0);
    ink *= 1.0 - smoothstep(0.25, 0.7, perPixel * pixelRatio);
    return max(ink.x, ink.y);
  }

  void main() {
    float line = meshLine(vPaint.xy);
    vec3 toEye = normalize(vToEye);
    vec3 facing = normalize(vNormal);
    // The triangle tells which side is in view; a smoothed normal is unsure of that at an outline.
    vec3 triangle = cross(dFdx(vToEye), dFdy(vToEye));
    if (dot(facing, triangle) < 0.0) facing = -facing;

    float headOn = clamp(dot(facing, toEye), 0.0, 1.0);
    float lit = 0.78 * max(dot(facing, KEY_LIGHT), 0.0) + 0.32 * headOn;
    vec3 light = mix(SHADOW, vec3(1.0), lit);
    float gleam = pow(max(dot(facing, normalize(KEY_LIGHT + toEye)), 0.0), 48.0);
    vec3 base = colourAt(vPaint.z);
    vec3 colour = base * (light + 0.22 * pow(1.0 - headOn, 3.0)) + 0.2 * gleam;
    colour = brightness * mix(colour, mix(base, vec3(1.0), 0.7), 0.3 * line);
    gl_FragColor = vec4(colour, mix(opacity, rimOpacity, pow(1.0 - headOn, 2.0)));

    // Last, since the derivatives above are undefined beside a discarded fragment.
    if (any(greaterThan(abs(vInBox), vec3(1.001)))) discard;
  }
`;

export const surfaceShader = { vertexShader, fragmentShader };
