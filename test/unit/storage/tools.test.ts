import { findOverwrittenExpression } from '@/services/expression/ownWork';
import { toolPlot } from '@/services/expression/tools';
import { slotsOf } from '@/services/expression/workspace';
import { createWorkspaceStore } from '@/stores/workspaceStore';

function createFixture() {
  const store = createWorkspaceStore();
  const { edit, fill } = store.getState();
  edit('explicit2d', { source: 'x^2' });
  edit('surface3d', { source: 'xy' });

  function openTool(tool, tabSlot) {
    const { data } = store.getState();
    const slots = slotsOf(toolPlot(tool, data[tabSlot], data));
    fill(slots);
    return { overwrittenSource: findOverwrittenExpression(data, slots)?.source };
  }
  return { store, edit, openTool };
}

test('opening Compare on another kind offers Undo for the formula typed in B', () => {
  const { edit, openTool } = createFixture();
  openTool('compare', 'explicit2d');
  edit('compareB', { source: '2x' });
  expect(openTool('compare', 'surface3d').overwrittenSource).toBe('2x');
});

test('reopening Revolve offers Undo for a formula typed there', () => {
  const { edit, openTool } = createFixture();
  openTool('revolve', 'explicit2d');
  edit('revolution', { source: '√x' });
  expect(openTool('revolve', 'explicit2d').overwrittenSource).toBe('√x');
});

test('reopening Revolve offers no Undo for a formula copied from the tab', () => {
  const { edit, openTool } = createFixture();
  openTool('revolve', 'explicit2d');
  edit('revolution', { params: { axis: 'y' } });
  edit('explicit2d', { source: 'x^3' });
  expect(openTool('revolve', 'explicit2d').overwrittenSource).toBeUndefined();
});

test.each([
  ['x^2+y^2', 4],
  ['sin(xy)', 0],
])('after slicing at z = 4, Slice opens %s at z = %d', (source, expectedC) => {
  const { store, edit, openTool } = createFixture();
  openTool('slice', 'surface3d');
  edit('slice', { params: { plane: { type: 'z', c: 4, typed: '4' } } });
  edit('surface3d', { source });
  openTool('slice', 'surface3d');
  expect(store.getState().data.slice.params.plane).toMatchObject({ type: 'z', c: expectedC });
});
