/** Preloaded into Expo's CLI, which calls `Promise.withResolvers`. Node 20 does not have it. */

Promise.withResolvers ??= function withResolvers() {
  const resolvers = {};
  const promise = new this((resolve, reject) => Object.assign(resolvers, { resolve, reject }));
  return { promise, ...resolvers };
};
