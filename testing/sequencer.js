const Sequencer = require('@jest/test-sequencer').default;

const projectOf = (test) => test.context.config.displayName.name;
const isWholeApp = ({ path }) => /__integration__.phone.*tsx$/.test(path);

/**
 * With a cold cache, Babel takes a minute over each platform's libraries, in every worker that needs them meanwhile.
 * So one test for each platform goes first, and the others after the Node tests.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const sorted = super.sort(tests);
    const firstOf = (project) => sorted.find((test) => projectOf(test) === project && isWholeApp(test)) ?? [];
    const inNode = sorted.filter((test) => projectOf(test) === 'node');
    return [...new Set([...['ios', 'android'].flatMap(firstOf), ...inNode, ...sorted])];
  }
};
