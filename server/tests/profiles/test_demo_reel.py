from urllib.parse import urlsplit

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from crewlight.users.errors import UnsupportedVideoLinkError
from crewlight.users.video_links import parse_video_link

FILE_URL = (
    "https://player.vimeo.com/progressive_redirect/playback/123456789"
    "/rendition/1080p/file.mp4?loc=external&signature=0a1b"
)
CANONICAL_HOSTS = {"www.youtube.com", "vimeo.com", "player.vimeo.com", "www.dailymotion.com"}


async def save_reel(user, link):
    return (await user.patch("/users/me", json={"demo_reel_url": link})).json()


@pytest.mark.parametrize(
    "link",
    [
        "https://www.youtube.com/watch?v=aB3_dE-fG9w",
        "https://youtu.be/aB3_dE-fG9w?si=Xy12AbCdEfGh3456",
        "https://youtu.be/aB3_dE-fG9w?t=30s",
        "http://youtu.be/aB3_dE-fG9w&feature=channel",
        "https://www.youtube.com/live/aB3_dE-fG9w?feature=share",
        "https://m.youtube.com/watch?v=aB3_dE-fG9w",
        "www.youtube.com/watch?v=aB3_dE-fG9w",
        "Https://youtu.be/aB3_dE-fG9w",
        " https://youtu.be/aB3_dE-fG9w\n",
        "https://www.youtube.com/watch?index=25&list=PL0123456789ABCDEF&v=aB3_dE-fG9w",
        "https://www.youtube.com/embed/aB3_dE-fG9w?rel=0",
        "https://www.youtube-nocookie.com/embed/aB3_dE-fG9w",
        "https://youtube.com/shorts/aB3_dE-fG9w?feature=share",
    ],
)
async def test_youtube_link_is_stored_in_canonical_form(user, link):
    assert (await save_reel(user, link))["demo_reel"] == {
        "provider": "youtube",
        "url": "https://www.youtube.com/watch?v=aB3_dE-fG9w",
        "video_id": "aB3_dE-fG9w",
        "is_media_file": False,
    }


@pytest.mark.parametrize(
    "link",
    [
        "https://vimeo.com/123456789",
        "vimeo.com/123456789",
        "http://vimeo.com/123456789/",
        "https://player.vimeo.com/video/123456789?title=0",
        "https://vimeo.com/groups/shortfilms/videos/123456789",
        "https://vimeo.com/showcase/7654321/video/123456789",
        "https://vimeo.com/manage/videos/123456789",
        "https://vimeo.com/ondemand/exemple/123456789",
        "https://vimeo.com/channels/staffpicks/123456789#t=12s",
    ],
)
async def test_vimeo_link_is_stored_in_canonical_form(user, link):
    assert (await save_reel(user, link))["demo_reel"] == {
        "provider": "vimeo",
        "url": "https://vimeo.com/123456789",
        "video_id": "123456789",
        "is_media_file": False,
    }


@pytest.mark.parametrize(
    "link",
    [
        "https://www.dailymotion.com/video/x8abc12",
        "http://www.dailymotion.com/video/x8abc12_bande-demo_shortfilms",
        "https://www.dailymotion.com/video/x8abc12?playlist=x5abcd",
        "https://geo.dailymotion.com/player.html?video=x8abc12",
        "https://dai.ly/x8abc12",
    ],
)
async def test_dailymotion_link_is_stored_in_canonical_form(user, link):
    assert (await save_reel(user, link))["demo_reel"] == {
        "provider": "dailymotion",
        "url": "https://www.dailymotion.com/video/x8abc12",
        "video_id": "x8abc12",
        "is_media_file": False,
    }


@pytest.mark.parametrize(
    "link",
    [
        "https://vimeo.com/123456789/0a1b2c3d4e?share=copy",
        "https://player.vimeo.com/video/123456789?h=0a1b2c3d4e",
    ],
)
async def test_unlisted_vimeo_link_keeps_its_privacy_hash(user, link):
    profile = await save_reel(user, link)

    assert profile["demo_reel_url"] == "https://vimeo.com/123456789/0a1b2c3d4e"


async def test_vimeo_vanity_link_is_stored_unchanged(user):
    link = "https://vimeo.com/camilleexemple/showreel2026"

    reel = (await save_reel(user, link))["demo_reel"]

    assert (reel["url"], reel["video_id"]) == (link, None)


async def test_vimeo_file_link_keeps_its_signature(user):
    reel = (await save_reel(user, FILE_URL))["demo_reel"]

    assert (reel["url"], reel["is_media_file"]) == (FILE_URL, True)


@pytest.mark.parametrize(
    "link",
    [
        "https://vimeo.com/showcase/7654321",
        "https://youtube.com.example.org/watch?v=aB3_dE-fG9w",
        "https://youtube.com@example.org/watch?v=aB3_dE-fG9w",
        "https://example.org/?next=https://youtu.be/aB3_dE-fG9w",
        "https://www.youtube.com/@camilleexemple",
        "https://www.youtube.com/channel/UC0123456789abcdefghijkl",
        "https://www.youtube.com/user/CamilleExemple/videos",
        "https://www.youtube.com/playlist?list=PL0123456789ABCDEF",
        "https://www.youtube.com/watch?v=aB3_dE",
        "https://vimeo.com/user12345678",
        "https://vimeo.com/camilleexemple/videos",
        "https://vimeo.com/channels/staffpicks",
        "https://drive.google.com/file/d/0123456789/view",
        "https://example.org/reel.mp4",
        "https://www.youtube.com/embed/videoseries?list=PL0123456789ABCDEF",
        "https://vimeo.com:8443/123456789",
        "ftp://vimeo.com/123456789",
        "https://[vimeo.com/123456789",
        "ask my agent",
    ],
)
async def test_unsupported_link_is_reported_under_its_field(user, link):
    assert await save_reel(user, link) == {
        "code": "unsupported_video_link",
        "message": "Unsupported video link.",
        "fields": {"demo_reel_url": "Unsupported video link."},
    }


@pytest.mark.parametrize("blank_link", [None, " "])
async def test_blank_link_removes_reel(user, blank_link):
    await save_reel(user, "vimeo.com/123456789")

    assert (await save_reel(user, blank_link))["demo_reel"] is None


async def test_update_of_another_field_keeps_reel(user):
    await save_reel(user, "vimeo.com/123456789")

    response = await user.patch("/users/me", json={"city": "Brest"})

    assert response.json()["demo_reel_url"] == "https://vimeo.com/123456789"


def build_part_strategy(*samples):
    return st.sampled_from(samples) | st.text(max_size=6)


LINKS = st.tuples(
    st.sampled_from(["", "http://", "HTTPS://www.", "https://m."]),
    build_part_strategy(
        "youtu.be/aB3_dE-fG9w",
        "youtube.com/watch?v=aB3_dE-fG9w",
        "vimeo.com",
        "vimeo.com/123456789",
        "vimeo.com/camille/reel",
        "dai.ly/x8abc12",
        FILE_URL.removeprefix("https://"),
    ),
    build_part_strategy("", "/", "?h=0a1b", "#t=1", ".example.org/1", "@example.org/1", "\\"),
).map("".join)


@settings(max_examples=500, deadline=None, derandomize=True)
@given(LINKS)
def test_any_text_is_refused_or_becomes_stable_link_to_supported_host(text):
    try:
        link = parse_video_link(text)
    except UnsupportedVideoLinkError:
        return
    assert urlsplit(link.url).netloc in CANONICAL_HOSTS
    assert parse_video_link(link.url) == link
