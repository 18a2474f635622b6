// In development, React captures a stack trace for each element that it creates. Only `captureOwnerStack` reads it.

function omitStackTrace(createElement) {
  return (...values) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    try {
      return createElement(...values);
    } finally {
      Error.stackTraceLimit = stackTraceLimit;
    }
  };
}

const react = require('react');
const jsxRuntime = require('react/jsx-runtime');

react.createElement = omitStackTrace(react.createElement);
jsxRuntime.jsx = omitStackTrace(jsxRuntime.jsx);
jsxRuntime.jsxs = omitStackTrace(jsxRuntime.jsxs);
