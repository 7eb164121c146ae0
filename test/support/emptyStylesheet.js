// Metro compiles the Tailwind stylesheet. Jest renders without it.
module.exports = {};
