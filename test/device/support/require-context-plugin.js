/** Replaces Metro's `require.context(directory, …)`, which Jest lacks, with expo-router's implementation for tests. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(path, { filename }) {
      if (filename.includes('node_modules') || !path.get('callee').matchesPattern('require.context')) return;
      path.replaceWith(template.expression.ast`
        require('expo-router/testing-library').getMockContext(
          require('node:path').resolve(__dirname, ${path.node.arguments[0]}),
        )
      `);
    },
  },
});
