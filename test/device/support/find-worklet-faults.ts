/** A worklet on a device. Jest resolves the library's browser implementation, in which it is a plain function. */
const NATIVE_WORKLET_NAME = 'scheduleOnRN';

function isPlainData(value) {
  return Array.isArray(value) || Object.getPrototypeOf(value)?.constructor.name === 'Object';
}

/** Shared values, typed arrays and Skia's host objects cross to the UI runtime intact. */
function isTransferable(value) {
  return value._isReanimatedSharedValue || ArrayBuffer.isView(value) || '__typename__' in value || 'XYWHRect' in value;
}

/**
 * Returns what would fail when `worklet` runs on the UI runtime. Jest and the browser run worklets on the
 * JavaScript thread, where all of it works.
 */
export function findWorkletFaults(worklet): string[] {
  const faults = [];
  const visitedValues = new Set();

  function inspectClosure({ name, __closure: closure, __initData: { code } }) {
    for (const [variableName, value] of Object.entries<{ __closure?: object }>(closure)) {
      const isCalled = new RegExp(`(?<![.\\w])${variableName}\\(`).test(code);
      const isWorklet = Boolean(value?.__closure) || variableName === NATIVE_WORKLET_NAME;
      if (isCalled && !isWorklet) faults.push(`${name} calls ${variableName}, which is not a defined worklet`);
      inspectValue(value, `${variableName} in ${name}`);
    }
  }

  function inspectValue(value, description) {
    if (Object(value) !== value || visitedValues.has(value)) return;
    visitedValues.add(value);
    if (typeof value === 'function') {
      if (value.__closure && !value.__initData.location.includes('node_modules')) inspectClosure(value);
    } else if (isTransferable(value)) {
      return;
    } else if (isPlainData(value)) {
      for (const member of Object.values(value)) inspectValue(member, description);
    } else {
      faults.push(`${description} holds an instance of ${value.constructor.name}`);
    }
  }

  if (!worklet.__closure) return ['The callback is not a worklet'];
  inspectValue(worklet, worklet.name);
  return faults;
}
