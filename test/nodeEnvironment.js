// Node, with a way for a test to change the time zone. A test's own process.env is only a copy.
const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
    async setup() {
        await super.setup();
        this.zone = Intl.DateTimeFormat().resolvedOptions().timeZone;
        this.global.setTimeZone = (zone) => {
            process.env.TZ = zone;
        };
        this.global.setTimeZone('UTC');
    }

    async teardown() {
        process.env.TZ = this.zone;
        await super.teardown();
    }
};
