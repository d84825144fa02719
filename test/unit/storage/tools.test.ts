import { losesOwnWork } from '@/services/expression/ownWork';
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
    return { offersUndo: losesOwnWork(data, slots) };
  }
  return { edit, openTool };
}

test('opening Compare on another kind offers Undo for the formula typed in B', () => {
  const { edit, openTool } = createFixture();
  openTool('compare', 'explicit2d');
  edit('compareB', { source: '2x' });
  expect(openTool('compare', 'surface3d').offersUndo).toBe(true);
});

test('reopening Revolve offers Undo for a formula typed there', () => {
  const { edit, openTool } = createFixture();
  openTool('revolve', 'explicit2d');
  edit('revolution', { source: '√x' });
  expect(openTool('revolve', 'explicit2d').offersUndo).toBe(true);
});

test('reopening Revolve offers no Undo for a formula copied from the tab', () => {
  const { edit, openTool } = createFixture();
  openTool('revolve', 'explicit2d');
  edit('revolution', { params: { axis: 'y' } });
  edit('explicit2d', { source: 'x^3' });
  expect(openTool('revolve', 'explicit2d').offersUndo).toBe(false);
});
