const {RateLimiterMemory} = require('rate-limiter-flexible');
const {Refusal} = require('./Refusal');

const DAY_MS = 24 * 60 * 60 * 1000;

/** A count per key that starts again at midnight UTC. */
function createDailyAllowance({limit, errorCode, message, now}) {
  let today = {};

  // One limiter a day, with no expiry timers: yesterday's counts go with yesterday's limiter.
  function todaysLimiter() {
    const day = Math.floor(now() / DAY_MS);
    if (today.day !== day) {
      today = {day, limiter: new RateLimiterMemory({points: limit, duration: 0})};
    }
    return today.limiter;
  }

  /** Takes a place before the work starts, so that calls at once cannot overshoot, and returns it on failure. */
  async function spend(key, work) {
    const limiter = todaysLimiter();
    try {
      await limiter.consume(key).catch(() => {
        throw new Refusal(errorCode, message);
      });
      return await work();
    } catch (error) {
      const {consumedPoints} = await limiter.reward(key);
      if (consumedPoints <= 0) {
        // Otherwise failing calls under ever new install ids would fill the memory.
        await limiter.delete(key);
      }
      throw error;
    }
  }

  return {spend};
}

module.exports = {createDailyAllowance};
