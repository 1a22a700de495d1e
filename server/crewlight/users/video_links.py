"""Recognition of links to a video host. It reads only the text and never fetches a link."""

import re
from collections.abc import Callable
from enum import StrEnum
from urllib.parse import SplitResult, parse_qs, urlsplit

from pydantic import Field

from crewlight.core.schemas import Schema
from crewlight.users.errors import UnsupportedVideoLinkError


class VideoProvider(StrEnum):
    YOUTUBE = "youtube"
    VIMEO = "vimeo"
    DAILYMOTION = "dailymotion"


class VideoLink(Schema):
    provider: VideoProvider
    url: str
    video_id: str | None = Field(description="Null for a Vimeo vanity URL.")
    is_media_file: bool = Field(description="Whether `url` is a video file instead of a page.")


# Old share links append "&feature=..." directly to the path.
_YOUTUBE_SHORT_PATH = r"/([\w-]{11})(?:&.*)?"
# "videoseries" and "live_stream" have the length of an id, but embed a playlist or a channel.
_YOUTUBE_PATH = r"/(?:embed|live|shorts|v)/(?!videoseries|live_stream)([\w-]{11})"
_VIMEO_PATH = re.compile(
    r"(?:/video|/manage/videos|/(?:channels|ondemand)/[\w-]+"
    r"|/(?:album|groups|showcase)/[\w-]+/videos?)?"
    r"/(?P<video_id>\d+)(?:/(?P<privacy_hash>[0-9a-f]+))?",
    re.ASCII,
)
_VIMEO_FILE_PATH = r"/(?:progressive_redirect/(?:playback|download)|external)/(\d+)[\w%()./-]*\.mp4"
# A vanity path is /<user>/<video>. Site sections and the tabs of a user page have the same shape.
_VIMEO_VANITY_PATH = (
    r"(/(?!(?:\d+|album|blog|categories|channels|event|features|groups|help|manage|ondemand"
    r"|settings|showcase|solutions|user|video)/)[\w-]+"
    r"/(?!(?:about|albums|channels|collections|followers|following|groups|likes|videos)$)[\w-]+)"
)
_DAILYMOTION_ID = r"([xk][0-9a-zA-Z]+)(?:_[^/]*)?"


def _capture_group(pattern: str, text: str) -> str | None:
    match = re.fullmatch(pattern, text, re.ASCII)
    return match[1] if match else None


def _get_query_value(url: SplitResult, name: str) -> str:
    return parse_qs(url.query).get(name, [""])[0]


def _build_page_link(provider: VideoProvider, url: str, video_id: str | None) -> VideoLink:
    return VideoLink(provider=provider, url=url, video_id=video_id, is_media_file=False)


def _parse_youtube_url(url: SplitResult) -> VideoLink | None:
    if url.netloc == "youtu.be":
        video_id = _capture_group(_YOUTUBE_SHORT_PATH, url.path)
    elif url.path == "/watch":
        video_id = _capture_group(r"([\w-]{11})", _get_query_value(url, "v"))
    else:
        video_id = _capture_group(_YOUTUBE_PATH, url.path)
    if video_id is None:
        return None
    page_url = f"https://www.youtube.com/watch?v={video_id}"
    return _build_page_link(VideoProvider.YOUTUBE, page_url, video_id)


def _parse_vimeo_url(url: SplitResult) -> VideoLink | None:
    if match := _VIMEO_PATH.fullmatch(url.path):
        query_hash = _capture_group("([0-9a-f]+)", _get_query_value(url, "h"))
        # An unlisted video opens only with its privacy hash.
        path = "/".join(filter(None, [match["video_id"], match["privacy_hash"] or query_hash]))
        return _build_page_link(VideoProvider.VIMEO, f"https://vimeo.com/{path}", match["video_id"])
    if url.netloc == "vimeo.com" and _capture_group(_VIMEO_VANITY_PATH, url.path):
        return _build_page_link(VideoProvider.VIMEO, f"https://vimeo.com{url.path}", None)
    video_id = _capture_group(_VIMEO_FILE_PATH, url.path)
    if url.netloc == "player.vimeo.com" and video_id:
        # The query holds the file's signature.
        return VideoLink(
            provider=VideoProvider.VIMEO, url=url.geturl(), video_id=video_id, is_media_file=True
        )
    return None


def _parse_dailymotion_url(url: SplitResult) -> VideoLink | None:
    if url.netloc == "dai.ly":
        video_id = _capture_group(f"/{_DAILYMOTION_ID}", url.path)
    elif url.netloc == "geo.dailymotion.com":
        video_id = _capture_group(_DAILYMOTION_ID, _get_query_value(url, "video"))
    else:
        video_id = _capture_group(f"(?:/embed)?/video/{_DAILYMOTION_ID}", url.path)
    if video_id is None:
        return None
    page_url = f"https://www.dailymotion.com/video/{video_id}"
    return _build_page_link(VideoProvider.DAILYMOTION, page_url, video_id)


_PARSERS_BY_HOST: dict[str, Callable[[SplitResult], VideoLink | None]] = {
    "youtube.com": _parse_youtube_url,
    "youtube-nocookie.com": _parse_youtube_url,
    "youtu.be": _parse_youtube_url,
    "vimeo.com": _parse_vimeo_url,
    "player.vimeo.com": _parse_vimeo_url,
    "dailymotion.com": _parse_dailymotion_url,
    "geo.dailymotion.com": _parse_dailymotion_url,
    "dai.ly": _parse_dailymotion_url,
}


def parse_video_link(text: str) -> VideoLink:
    """Return the video that `text` links to, with a canonical HTTPS URL that parses to itself."""
    try:
        url = urlsplit("https://" + re.sub("^https?://", "", text, flags=re.IGNORECASE))
    except ValueError as error:
        raise UnsupportedVideoLinkError from error
    # The whole netloc is compared, so a URL with credentials or a port matches no host.
    host = re.sub(r"^(www|m)\.", "", url.netloc.lower())
    parse_url = _PARSERS_BY_HOST.get(host)
    normalized_url = url._replace(netloc=host, path=url.path.rstrip("/"), fragment="")
    if parse_url is None or (link := parse_url(normalized_url)) is None:
        raise UnsupportedVideoLinkError
    return link
