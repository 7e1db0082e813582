import type { Phone } from './Phone';

/** Holds the mouse down after dragging sideways from the middle of a control. */
export async function dragControl(
  phone: Phone,
  name: string | RegExp,
  role: 'img' | 'slider',
  distance: number,
) {
  const control = phone.getControl(name, role);
  await control.hover();
  const box = await control.boundingBox();
  if (!box) throw new Error(`control ${String(name)} is not visible`);
  await phone.page.mouse.down();
  await phone.page.mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 5 });
}
