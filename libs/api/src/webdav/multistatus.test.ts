import { parseMultistatus } from "./multistatus";

const buildReply = (prefix, href) =>
    `<multistatus><response><href>${href}</href><propstat><prop/></propstat><propstat><prop><getcontentlength>12</getcontentlength></prop></propstat></response></multistatus>`.replace(
        /<\/?/g,
        `$&${prefix}`
    );

it.each([
    ["", "a.json"],
    ["d:", "/dav/R&amp;D/log/a.json"],
    ["ns0:", "https://cloud.example.com/log/a.json"],
])("reads the prefix %j and the href %j", (prefix, href) => {
    expect(parseMultistatus(buildReply(prefix, href))).toEqual([{ name: "a.json", bytes: 12 }]);
});

it("returns null for an HTML page", () => {
    expect(parseMultistatus("<html><body>Sign in</body></html>")).toBeNull();
});
