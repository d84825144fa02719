import { centreOf } from './support/Fingers';
import { expect, test } from './support/test';

/** Counts frames, live contexts and the objects in them, by wrapping the browser's own WebGL. */
function watchGl() {
  const prototype = WebGL2RenderingContext.prototype;
  const objectsByContext = new Map<WebGL2RenderingContext, Set<unknown>>();
  const objectsOf = (gl) =>
    objectsByContext.get(gl) ?? objectsByContext.set(gl, new Set()).get(gl)!;
  let frames = 0;

  function after(method, note) {
    const original = prototype[method];
    prototype[method] = function (...args) {
      const result = original.apply(this, args);
      note(this, result, args[0]);
      return result;
    };
  }
  after('clear', () => frames++);
  for (const kind of ['Buffer', 'VertexArray', 'Program', 'Shader', 'Texture', 'Framebuffer']) {
    after(`create${kind}`, (gl, created) => objectsOf(gl).add(created));
    after(`delete${kind}`, (gl, _, deleted) => objectsOf(gl).delete(deleted));
  }
  window['glCounts'] = () => {
    const live = [...objectsByContext].filter(([gl]) => !gl.isContextLost());
    return { frames, objects: live.map(([, objects]) => objects.size) };
  };
}

const countsOf = (page) => page.evaluate(() => window['glCounts']());

/** The counts, once no frame has been drawn for a while. */
async function atRest(page) {
  let counts;
  await expect(async () => {
    counts = await countsOf(page);
    await page.waitForTimeout(500);
    expect(counts.objects).toHaveLength(1);
    expect(await countsOf(page)).toEqual(counts);
  }).toPass({ timeout: 15_000 });
  return counts;
}

test.beforeEach(async ({ app, page }) => {
  await page.addInitScript(watchGl);
  await app.open();
  await app.enter('field-formula', 'x^2+y^2');
});

test('the scene draws while it is turned, and nothing at rest', async ({ app, page }) => {
  const before = await atRest(page);
  const centre = await centreOf(app.id('plot-3d'));
  await app.fingers.drag(centre, { x: centre.x + 80, y: centre.y });
  const after = await atRest(page);
  expect(after.frames).toBeGreaterThan(before.frames);
  await page.waitForTimeout(1000);
  expect(await countsOf(page)).toEqual(after);
});

test('new formulas and tab switches leave no GL objects behind', async ({ app, page }) => {
  const { objects } = await atRest(page);
  for (const formula of ['sin(xy)', 'x+q', 'tan(x)', '', 'x^2+y^2']) {
    await app.enter('field-formula', formula);
  }
  expect((await atRest(page)).objects).toEqual(objects);

  for (const tab of ['2d', 'complex']) {
    await app.goTo(tab);
    await expect.poll(async () => (await countsOf(page)).objects).toEqual([]);
    await app.goTo('3d');
    expect((await atRest(page)).objects).toEqual(objects);
  }
});

test('sliding a plane leaves no GL objects behind', async ({ app, page }) => {
  await app.tap('Slice');
  await expect(app.id('curve-a')).toBeVisible();
  const before = await atRest(page);
  const thumb = await centreOf(page.getByRole('slider'));
  await app.fingers.drag(thumb, { x: thumb.x + 80, y: thumb.y });
  const after = await atRest(page);
  expect(after.frames).toBeGreaterThan(before.frames);
  expect(after.objects).toEqual(before.objects);
});
