// Stands in for Metro's minifier. `trimBundle` reads modules as Babel wrote them, and minifies what it keeps.
module.exports = ({ code, map }) => ({ code, map });
